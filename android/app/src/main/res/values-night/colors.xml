<resources>
    <color name="background">#0C1718</color>
    <color name="primary">#5CD0CF</color>
</resources>
