<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">Prossimo evento</string>
    <string name="widget_medium_name">Prossimi eventi</string>
    <string name="widget_small_description">Conta i giorni che mancano al prossimo evento.</string>
    <string name="widget_medium_description">Conta i giorni che mancano ai prossimi eventi.</string>
</resources>
