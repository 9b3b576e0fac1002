.preview {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 56px;
  min-height: 100vh;
  background: #070906;
  color: #eff4e9;
  color-scheme: dark;
  accent-color: #d3efa5;
  font: 14px 'Inter-Regular';
}
.preview iframe {
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 8px solid #232e22;
  border-radius: 54px;
}
.preview iframe.landscape {
  width: 844px;
  height: 390px;
}
.preview aside {
  display: grid;
  gap: 12px;
  width: 240px;
}
.preview h1 {
  margin: 0;
  font: 24px 'BricolageGrotesque-Bold';
}
.preview h2 {
  margin: 12px 0 0;
  color: #abb5a3;
  font: 10.5px 'Inter-Bold';
  letter-spacing: 1.6px;
  text-transform: uppercase;
}
.preview label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.preview button,
.preview select {
  padding: 8px 14px;
  border: 0;
  border-radius: 18px;
  background: #1d251e;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
