<resources>
    <color name="background">#1A1A1A</color>
    <color name="accent">#FFD600</color>
</resources>
