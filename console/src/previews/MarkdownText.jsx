import { Box } from '@mui/material';
import Markdown from 'react-markdown';
import remarkBreaks from 'remark-breaks';
import remarkGfm from 'remark-gfm';

const PLUGINS = [remarkGfm, remarkBreaks];
// A teacher's reply can quote a learner, whose text must not become a link or load an image.
const DISALLOWED_ELEMENTS = ['a', 'img'];

const MarkdownText = ({ text }) => (
  <Box
    sx={{
      typography: 'body1',
      '& > *': { my: 1 },
      '& table': { borderCollapse: 'collapse', width: '100%' },
      '& td, & th': { border: 1, borderColor: 'divider', p: 0.75, textAlign: 'left' },
      '& blockquote': { mx: 0, pl: 1.5, borderLeft: 4, borderColor: 'secondary.main' },
    }}
  >
    <Markdown remarkPlugins={PLUGINS} disallowedElements={DISALLOWED_ELEMENTS} unwrapDisallowed>
      {text}
    </Markdown>
  </Box>
);

export default MarkdownText;
