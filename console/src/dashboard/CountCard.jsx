import { ChevronRight } from '@mui/icons-material';
import { Avatar, Box, Card, CardActionArea, Typography } from '@mui/material';
import { Link } from 'react-router-dom';

const CountCard = ({ path, Icon, count, label }) => (
  <Card sx={{ flex: '1 1 240px' }}>
    <CardActionArea component={Link} to={path} sx={{ display: 'flex', gap: 2, p: 2.5 }}>
      <Avatar
        sx={{ width: 56, height: 56, bgcolor: 'secondary.main', color: 'secondary.contrastText' }}
      >
        <Icon />
      </Avatar>
      <Box sx={{ flex: 1 }}>
        <Typography variant="h4" component="p">
          {count.toLocaleString('en-GB')}
        </Typography>
        <Typography color="text.secondary">{label}</Typography>
      </Box>
      <ChevronRight color="action" />
    </CardActionArea>
  </Card>
);

export default CountCard;
