<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">האירוע הבא</string>
    <string name="widget_medium_name">אירועים קרובים</string>
    <string name="widget_small_description">ספירת הימים עד האירוע הבא.</string>
    <string name="widget_medium_description">ספירת הימים עד האירועים הבאים.</string>
</resources>
