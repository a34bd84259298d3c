import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useGame } from '../../components/GameContext';
import { useExportGameCsv } from '../../components/useExportGameCsv';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../platform/ServicesContext';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { useContentWidth } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { RADII } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';
import { useFeedback } from '../../ui/useFeedback';
import { GameLoader } from '../game/GameLoader';
import { ShareImage, type ShareContent } from './ShareImage';

const PREVIEW_BORDER_WIDTH = 1;

const CONTENT_OPTIONS = [
  { value: 'standings', label: 'Standings' },
  { value: 'scorecard', label: 'Scorecard' },
] as const;

export function ShareScreen({ route }: ScreenProps<'Share'>): ReactNode {
  const { gameId, content = 'standings' } = route.params;
  return (
    <GameLoader gameId={gameId} isReadOnly>
      <SharePreview initialContent={content} />
    </GameLoader>
  );
}

function SharePreview({ initialContent }: { initialContent: ShareContent }): ReactNode {
  const styles = useStyles();
  const { state } = useGame();
  const { imageCapture, sharing, errorReporter } = useServices();
  const { showError } = useFeedback();
  const exportGameCsv = useExportGameCsv();
  const width = useContentWidth() - 2 * PREVIEW_BORDER_WIDTH;
  const imageView = useRef<View>(null);
  const [content, setContent] = useState(initialContent);
  const [isSharing, setIsSharing] = useState(false);

  async function shareImage(view: View): Promise<void> {
    setIsSharing(true);
    try {
      const uri = await imageCapture.captureView(view);
      await sharing.shareFile({ uri, type: 'png', title: state.game.title });
    } catch (error) {
      errorReporter.reportError(error);
      showError('Couldn’t share the image. Try again, or export a CSV instead.');
    }
    setIsSharing(false);
  }

  return (
    <Screen
      header={
        <>
          <Header title="Share" subtitle={state.game.title}>
            <IconButton
              label="Export CSV"
              icon={FileSpreadsheet}
              onPress={() => exportGameCsv(state)}
            />
          </Header>
          <SegmentedControl
            label="Image"
            options={CONTENT_OPTIONS}
            value={content}
            onChange={setContent}
          />
        </>
      }
      footer={
        <Button
          label="Share image"
          icon={Share}
          flex={1}
          isDisabled={isSharing}
          onPress={() => imageView.current && void shareImage(imageView.current)}
        />
      }
    >
      <View style={styles.preview}>
        <ShareImage ref={imageView} content={content} width={width} />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: {
    borderWidth: PREVIEW_BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
}));
