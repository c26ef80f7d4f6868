<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#FFFFFF</color>
    <color name="surface">#FFFFFF</color>
    <color name="text">#14201F</color>
    <color name="text_muted">#5B6867</color>
    <color name="primary">#00665F</color>
    <color name="accent">#B8431F</color>

    <!-- The same in both themes. -->
    <color name="hero_start">#006E6A</color>
    <color name="hero_center">#00524E</color>
    <color name="hero_end">#04302F</color>
    <color name="hero_text">#FFFFFF</color>
    <color name="hero_highlight">#FFDE7A</color>
</resources>
