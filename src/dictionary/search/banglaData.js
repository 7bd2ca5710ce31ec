// The server embeds these files, and go:embed reads only from its own package's directory.
export { default as ENDINGS } from '../../../server/internal/teacher/engine/bangla/data/endings.json';
export { default as ROMANISATION } from '../../../server/internal/teacher/engine/bangla/data/romanisation.json';
export { default as VERB_TABLE } from '../../../server/internal/teacher/engine/bangla/data/verbs.json';
