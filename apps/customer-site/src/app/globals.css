@import 'tailwindcss';
@import '@windoor/web-ui/theme.css';
