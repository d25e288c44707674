.preview-page {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 4vw, 48px);
  min-height: 100%;
  background: light-dark(#dde5e3, #020908);
  color: light-dark(#0e1f1d, #e9f4f1);
  font: 15px/1.35 'Figtree-Regular';
}

.phone {
  flex: none;
  width: 390px;
  height: clamp(568px, 100vh - 40px, 844px);
  border: 8px solid light-dark(#0e1f1d, #1f3835);
  border-radius: 52px;
}

.panel {
  display: grid;
  gap: 12px;
  width: 320px;

  h1 {
    margin: 0;
    font: 21px 'Figtree-Bold';
  }
  h2 {
    width: 100%;
    margin: 0;
    font: 12px 'Figtree-Bold';
    letter-spacing: 0.8px;
    text-transform: uppercase;
  }
  h2,
  p,
  output {
    color: light-dark(#4b5c59, #97ada8);
  }
  p {
    margin: 0;
    font-size: 13px;
  }
  section {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    padding: 16px;
    border-radius: 20px;
    background: light-dark(#ffffff, #0f211f);
  }
  button,
  select {
    padding: 8px 12px;
    border: 0;
    border-radius: 12px;
    background: light-dark(#dff4ef, #11352f);
    color: light-dark(#08786a, #55e0bc);
    font: 14px 'Figtree-SemiBold';
    cursor: pointer;
  }
  label,
  output {
    display: flex;
    align-items: center;
    justify-content: space-between;
    width: 100%;
    min-height: 28px;
  }
  input {
    width: 18px;
    height: 18px;
    accent-color: #08786a;
  }
}
