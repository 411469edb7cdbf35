html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone's scroll bars take no space. */
* {
  scrollbar-width: none;
}

/* InputBox draws its own focus state. */
input,
textarea {
  outline: none;
}

/* A covered stack screen has no size, so its FlashList would mount every item. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* As in Yoga, text shrinks only if its style says so, and then also below its longest word. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
}
