<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="launcher_background">#0B6BB0</color>
    <color name="accent">#0B6BB0</color>
    <color name="window_background">#FFFFFF</color>
</resources>
