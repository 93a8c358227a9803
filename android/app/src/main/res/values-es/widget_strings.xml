<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">Próximo evento</string>
    <string name="widget_medium_name">Próximos eventos</string>
    <string name="widget_small_description">Cuenta los días hasta tu próximo evento.</string>
    <string name="widget_medium_description">Cuenta los días hasta tus próximos eventos.</string>
</resources>
