const FEET =
  '<g stroke="#F5A623" stroke-width="7" stroke-linecap="round" fill="none"><path d="M82 172v16m-10 3 10-3 9 3M118 172v16m-9 3 9-3 10 3"/></g>';
const WING =
  '<path d="M44 104C22 112 14 142 22 162c18-2 34-18 36-42z" fill="#1C3F60"/><path d="M27 138q8 4 17 0" stroke="#FFFDEF" stroke-width="6" stroke-linecap="round" fill="none"/>';
const BODY =
  '<g><path d="M96 34C88 22 90 12 97 7c1 8 5 13 9 16 1-6 6-10 13-11-4 7-4 14-6 23z" fill="#2D4769"/><path d="M100 28c42 0 66 32 66 76 0 46-26 74-66 74s-66-28-66-74c0-44 24-76 66-76z" fill="#2D4769"/><path d="M100 178c-24 0-40-9-42-24 6-17 22-26 42-26s36 9 42 26c-2 15-18 24-42 24z" fill="#6C8EBB"/><path d="M84 148q5 7 10 0m12 0q5 7 10 0m-21 12q5 7 10 0" fill="none" stroke="#D1E3F1" stroke-width="3.5" stroke-linecap="round"/></g>';
const WATTLES =
  '<g fill="#FBDC6A"><path d="M36 78c8 2 14 10 20 18 4 6 12 10 20 11-8 10-26 10-34 0-5-7-8-18-6-29z"/><path transform="translate(200 0) scale(-1 1)" d="M36 78c8 2 14 10 20 18 4 6 12 10 20 11-8 10-26 10-34 0-5-7-8-18-6-29z"/></g>';
const OPEN_EYES =
  '<g><ellipse cx="75" cy="84" rx="17" ry="19" fill="#FFF"/><circle cx="78" cy="86" r="10" fill="#152039"/><circle cx="81" cy="82" r="3.5" fill="#FFF"/><ellipse cx="125" cy="84" rx="17" ry="19" fill="#FFF"/><circle cx="122" cy="86" r="10" fill="#152039"/><circle cx="125" cy="82" r="3.5" fill="#FFF"/></g>';
const SMILING_EYES =
  '<g><ellipse cx="75" cy="84" rx="17" ry="19" fill="#FFF"/><path d="M66 89q9-15 18 0" fill="none" stroke="#152039" stroke-width="5.5" stroke-linecap="round"/><ellipse cx="125" cy="84" rx="17" ry="19" fill="#FFF"/><path d="M116 89q9-15 18 0" fill="none" stroke="#152039" stroke-width="5.5" stroke-linecap="round"/></g>';
const SAD_EYES =
  '<g><ellipse cx="75" cy="84" rx="17" ry="19" fill="#FFF"/><circle cx="77" cy="90" r="9.5" fill="#152039"/><circle cx="80" cy="87" r="3" fill="#FFF"/><path d="M56 81L91 68V62H56z" fill="#2D4769"/><ellipse cx="125" cy="84" rx="17" ry="19" fill="#FFF"/><circle cx="123" cy="90" r="9.5" fill="#152039"/><circle cx="126" cy="87" r="3" fill="#FFF"/><path d="M144 81L109 68V62H144z" fill="#2D4769"/></g>';
const CLOSED_BEAK =
  '<g><path d="M100 92c10 0 17 5 17 10 0 6-10 15-17 21-7-6-17-15-17-21 0-5 7-10 17-10z" fill="#F58B2E"/></g>';
const OPEN_BEAK =
  '<g><path d="M88 106h24c0 13-5 21-12 21s-12-8-12-21z" fill="#BD462A"/><path d="M100 92c10 0 17 5 17 10 0 6-10 11-17 14-7-3-17-8-17-14 0-5 7-10 17-10z" fill="#F58B2E"/></g>';

const POSES = {
  idle: { wingAngles: [0, 0], eyes: OPEN_EYES, beak: CLOSED_BEAK },
  wave: { wingAngles: [0, 105], eyes: OPEN_EYES, beak: OPEN_BEAK },
  cheer: { wingAngles: [105, 105], eyes: SMILING_EYES, beak: OPEN_BEAK },
  sad: { wingAngles: [0, 0], eyes: SAD_EYES, beak: CLOSED_BEAK },
};

export const buildMascotSvg = (pose) => {
  const { wingAngles, eyes, beak } = POSES[pose];
  const [leftWing, rightWing] = wingAngles.map(
    (angle) => `<g transform="rotate(${angle} 46 116)">${WING}</g>`,
  );
  const wings = `${leftWing}<g transform="translate(200 0) scale(-1 1)">${rightWing}</g>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-14 0 228 200">${FEET}${wings}${BODY}${WATTLES}${eyes}${beak}</svg>`;
};
