.notification-tray {
    position: fixed;
    inset: 12px 8px auto;
    z-index: 10000;
    display: grid;
    gap: 6px;
}
.notification-tray div {
    display: grid;
    grid-template-columns: 1fr 44px;
    border-radius: 18px;
    background: #e6e8ec;
    box-shadow: 0 4px 12px #0008;
}
.notification-tray button {
    padding: 12px 14px;
    border: 0;
    font:
        14px/20px Roboto,
        sans-serif;
    text-align: left;
    color: #1a1a1a;
    background: none;
    cursor: pointer;
}
.notification-tray strong {
    display: block;
}
