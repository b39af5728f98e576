.notification-banner {
  position: fixed;
  inset: 12px 8px auto;
  z-index: 10000;
  display: grid;
  border-radius: 20px;
  background: #2a3142;
  box-shadow: 0 8px 30px #0006;
}

.notification-banner button {
  padding: 12px 16px;
  border: 0;
  background: none;
  color: #fff;
  font: 14px/20px Inter_500Medium;
  text-align: start;
  white-space: pre-line;
}
