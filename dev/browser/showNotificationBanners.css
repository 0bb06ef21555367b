.notification-banner {
  position: absolute;
  z-index: 10;
  /* It cannot be swiped away, so it leaves the header's buttons within reach. */
  inset: 6px 52px auto;
  display: grid;
  gap: 2px;
  padding: 9px 14px;
  border: 0;
  border-radius: 18px;
  color-scheme: light dark;
  background: light-dark(#ffffff, #2b2d37);
  color: light-dark(#16171d, #f2f2f6);
  box-shadow: 0 8px 28px rgb(0 0 0 / 22%);
  font: inherit;
  font-size: 14px;
  line-height: 18px;
  text-align: start;
  cursor: pointer;
  animation: notification-banner 4s both;
}

.notification-banner > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.notification-banner strong {
  font-weight: 600;
}

@keyframes notification-banner {
  0%,
  100% {
    translate: 0 -120%;
  }

  6%,
  94% {
    translate: 0 0;
  }
}
