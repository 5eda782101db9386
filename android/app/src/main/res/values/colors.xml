<resources>
    <color name="primary">#0069A8</color>
    <color name="hero_top">#2B3589</color>
    <color name="hero_bottom">#0F66AB</color>
    <color name="bootsplash_background">#2b3589</color>
</resources>
