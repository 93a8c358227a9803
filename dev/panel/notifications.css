.notification {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 44px;
  align-items: start;
  overflow: hidden;
  border-radius: 18px;
  background: #2c2c2e;
}

div.notification button,
div.notification button:hover {
  min-height: 44px;
  padding: 0;
  border: 0;
  border-radius: 0;
  background: none;
  color: #fff;
  font:
    14px/1.35 system-ui,
    sans-serif;
  cursor: pointer;
}

div.notification button.notification-text {
  display: grid;
  padding: 12px 0 12px 16px;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.notification-actions {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: 1fr 1fr;
  border-top: 1px solid #48484a;
}

.notification-banner {
  position: absolute;
  z-index: 1000;
  inset: 8px 8px auto;
  display: flex;
  flex-direction: column-reverse;
  gap: 8px;
  filter: drop-shadow(0 6px 16px rgb(0 0 0 / 35%));
}

.notification-banner > div {
  animation: notification-fade 0.3s 12s forwards;
}

.notification-banner:is(:hover, :focus-within) > div {
  animation-play-state: paused;
}

@keyframes notification-fade {
  to {
    opacity: 0;
  }
}
