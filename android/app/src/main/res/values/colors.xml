<!-- Written by `npm run icons`. -->
<resources>
    <color name="page">#08090C</color>
    <color name="accent">#4DA3FF</color>
</resources>
