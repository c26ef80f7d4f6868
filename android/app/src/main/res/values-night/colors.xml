<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#0C1615</color>
    <color name="surface">#142221</color>
    <color name="text">#EEF5F4</color>
    <color name="text_muted">#9DB0AE</color>
    <color name="primary">#5FD4CB</color>
    <color name="accent">#FF9C7A</color>
</resources>
