import { placementKind } from './placementKind';
import translations from './translations.json';

export const placementFeature = { translations, quizKinds: [placementKind] };
