<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">Próximo evento</string>
    <string name="widget_medium_name">Próximos eventos</string>
    <string name="widget_small_description">Conte os dias até o seu próximo evento.</string>
    <string name="widget_medium_description">Conte os dias até os seus próximos eventos.</string>
</resources>
