<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">Nächstes Ereignis</string>
    <string name="widget_medium_name">Anstehende Ereignisse</string>
    <string name="widget_small_description">Zähle die Tage bis zu deinem nächsten Ereignis.</string>
    <string name="widget_medium_description">Zähle die Tage bis zu deinen nächsten Ereignissen.</string>
</resources>
