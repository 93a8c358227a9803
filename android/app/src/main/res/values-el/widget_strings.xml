<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">Επόμενο γεγονός</string>
    <string name="widget_medium_name">Προσεχή γεγονότα</string>
    <string name="widget_small_description">Μετρήστε τις ημέρες ως το επόμενο γεγονός σας.</string>
    <string name="widget_medium_description">Μετρήστε τις ημέρες ως τα επόμενα γεγονότα σας.</string>
</resources>
