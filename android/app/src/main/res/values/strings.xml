<resources>
    <string name="app_name">Sprechzeit</string>
</resources>
