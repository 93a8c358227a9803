<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">Next event</string>
    <string name="widget_medium_name">Upcoming events</string>
    <string name="widget_small_description">Count the days to your next event.</string>
    <string name="widget_medium_description">Count the days to your next events.</string>
</resources>
