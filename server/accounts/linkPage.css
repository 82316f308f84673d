@font-face {
  font-family: 'Roboto Slab';
  font-weight: 600;
  font-display: swap;
  src: url('heading-font.ttf');
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: #f5f8fc;
  color: #22272e;
  font-family: -apple-system, 'Segoe UI', Roboto, sans-serif;
  line-height: 1.4;
}
main {
  display: grid;
  gap: 24px;
  max-width: 440px;
  margin: 0 auto;
  padding: 40px 16px;
}
header {
  display: grid;
  gap: 8px;
  justify-items: center;
  text-align: center;
}
svg {
  width: 64px;
}
h1,
h2 {
  font-family: 'Roboto Slab', Georgia, serif;
  font-weight: 600;
}
h1 {
  font-size: 1.625rem;
}
h2 {
  padding: 10px 16px;
  background: #e8eff8;
  font-size: 1rem;
}
header p,
dt {
  color: #566170;
}
a {
  padding: 14px;
  border-radius: 6px;
  background: #b5431a;
  color: #fff;
  font-weight: 500;
  text-align: center;
  text-decoration: none;
}
a:active {
  opacity: 0.6;
}
.warning {
  padding: 12px 16px;
  border-radius: 6px;
  background: #fff3d6;
}
section {
  overflow: hidden;
  border-radius: 6px;
  background: #fff;
  box-shadow: 0 1px 3px rgb(34 39 46 / 16%);
}
ol {
  display: grid;
  gap: 8px;
  padding: 16px 16px 4px 36px;
}
dl {
  padding: 0 16px 16px;
}
dt {
  margin: 12px 0 4px;
  font-size: 0.8125rem;
}
dd {
  padding: 11px 12px;
  border: 1px solid #d5deea;
  border-radius: 6px;
  background: #f5f8fc;
  font-weight: 500;
  overflow-wrap: anywhere;
  -webkit-user-select: all;
  user-select: all;
}
