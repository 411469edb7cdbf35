import { elementSize } from '../styles/tokens';
import { IconCircle } from './ui/IconCircle';
import { StateView } from './ui/StateView';

interface NoMatchViewProps {
  title: string;
  message: string;
}

export function NoMatchView({ title, message }: NoMatchViewProps) {
  return (
    <StateView
      isAtTop
      illustration={
        <IconCircle iconKey="magnify" colorKey="gray" size={elementSize.largeIconCircle} />
      }
      title={title}
      message={message}
    />
  );
}
