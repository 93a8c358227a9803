<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">Tukio lijalo</string>
    <string name="widget_medium_name">Matukio yajayo</string>
    <string name="widget_small_description">Hesabu siku hadi tukio lako lijalo.</string>
    <string name="widget_medium_description">Hesabu siku hadi matukio yako yajayo.</string>
</resources>
