body {
  margin: 0;
  background: #cfd8d7;
  color: #14292b;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 24px;
}
iframe {
  width: 390px;
  height: min(844px, 100vh - 60px);
  border: 6px solid #172627;
  border-radius: 24px;
  background: white;
}
aside {
  display: grid;
  gap: 10px;
  width: 320px;
  padding: 16px;
  border-radius: 12px;
  background: white;
}
h1,
h2 {
  margin: 4px 0;
  font-size: 15px;
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
p,
ul {
  margin: 4px 0;
  padding: 0;
  list-style: none;
  overflow-wrap: anywhere;
}
