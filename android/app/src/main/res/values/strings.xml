<resources>
    <string name="app_name">Daymoon</string>
</resources>
