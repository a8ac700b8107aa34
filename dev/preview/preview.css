@font-face {
    font-family: MaterialDesignIcons;
    src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
    height: 100%;
    margin: 0;
    overflow: hidden;
    background: #0e0e0f;
}
#root {
    display: flex;
    flex-direction: column;
}

.map,
.map .map-canvas {
    position: absolute;
    inset: 0;
    z-index: 0;
}
.map-path {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    pointer-events: none;
}
.map-attribution {
    position: absolute;
    left: 0;
    padding: 0 4px;
    font:
        9px/12px Roboto,
        sans-serif;
    color: #fff;
    background: #1a1a1a;
    opacity: 0.7;
    pointer-events: none;
}

.desktop {
    display: flex;
    height: 100%;
    gap: 32px;
    align-items: center;
    justify-content: center;
}
.desktop iframe {
    width: 390px;
    height: min(844px, 100vh - 40px);
    border: 8px solid #2c2d31;
    border-radius: 32px;
}

.dev-panel {
    font:
        14px Roboto,
        sans-serif;
    color: #fff;
    background: #26272a;
    color-scheme: dark;
}
.dev-panel[open] {
    width: 260px;
    padding: 16px;
    border-radius: 12px;
}
.dev-panel summary {
    font-weight: 700;
    cursor: pointer;
}
.dev-panel label,
.dev-panel fieldset {
    display: block;
    margin: 12px 0 0;
    padding: 0;
    border: 0;
}
.dev-panel button {
    margin: 4px 4px 0 0;
}

/* At phone width the panel collapses to a thin handle on the top edge. */
#root > .dev-panel {
    position: fixed;
    top: 0;
    left: 50%;
    translate: -50%;
    z-index: 10000;
}
#root > .dev-panel:not([open]) summary {
    display: block;
    padding: 0 10px;
    font-size: 8px;
    line-height: 10px;
}
