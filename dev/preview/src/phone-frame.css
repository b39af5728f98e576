/* In a desktop window the body becomes a phone. The transform keeps modals inside it. */
@media (min-width: 500px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    background: #d9dde7;
  }

  html > body {
    width: 390px;
    height: min(844px, 100%);
    border-radius: 28px;
    transform: translateZ(0);
    contain: paint;
  }
}

* {
  scrollbar-width: none;
}
