<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#FBF9F4</color>
    <color name="primary">#23684F</color>
    <bool name="is_light_theme">true</bool>
</resources>
