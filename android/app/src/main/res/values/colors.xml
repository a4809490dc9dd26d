<resources>
    <color name="background">#E4F1EF</color>
    <color name="primary">#0B7375</color>
    <color name="bootsplash_background">#0b7375</color>
</resources>
