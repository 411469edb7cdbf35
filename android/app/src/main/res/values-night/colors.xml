<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#1DA1F2</color>
    <color name="window_background">#000000</color>
</resources>
