<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_background">#F2F2F7</color>
    <color name="app_accent">#087A68</color>
</resources>
