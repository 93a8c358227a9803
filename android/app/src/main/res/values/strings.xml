<resources>
    <string name="app_name" translatable="false">Daymoon</string>
</resources>
