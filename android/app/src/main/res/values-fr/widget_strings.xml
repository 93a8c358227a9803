<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">Prochain événement</string>
    <string name="widget_medium_name">Événements à venir</string>
    <string name="widget_small_description">Comptez les jours jusqu’à votre prochain événement.</string>
    <string name="widget_medium_description">Comptez les jours jusqu’à vos prochains événements.</string>
</resources>
