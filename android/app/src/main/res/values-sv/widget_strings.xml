<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">Nästa händelse</string>
    <string name="widget_medium_name">Kommande händelser</string>
    <string name="widget_small_description">Räkna dagarna till din nästa händelse.</string>
    <string name="widget_medium_description">Räkna dagarna till dina kommande händelser.</string>
</resources>
