<resources>
    <color name="page">#08090C</color>
    <color name="accent">#4DA3FF</color>
    <color name="accent_dark">#1C5FC4</color>
</resources>
