<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">Найближча подія</string>
    <string name="widget_medium_name">Майбутні події</string>
    <string name="widget_small_description">Рахуйте дні до найближчої події.</string>
    <string name="widget_medium_description">Рахуйте дні до майбутніх подій.</string>
</resources>
