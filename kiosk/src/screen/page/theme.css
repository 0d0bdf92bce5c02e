@font-face {
    font-family: Inter;
    font-weight: 400;
    src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
    font-family: Inter;
    font-weight: 700;
    src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}

:root {
    --background: #0a0a0a;
    --card: #171717;
    --control: #262626;
    --track: #404040;
    --text: #fafafa;
    --muted: #a3a3a3;
    --accent: #5eead4;
    --warning: #fdba74;
    --warning-surface: #431407;
    background: var(--background);
    color: var(--text);
    color-scheme: dark;
    font-family: Inter, sans-serif;
}

* {
    box-sizing: border-box;
    margin: 0;
}
