<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#0E1A1F</color>
    <color name="primary">#63C79E</color>
    <bool name="is_light_theme">false</bool>
</resources>
