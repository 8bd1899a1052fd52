import {useState, type FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/Button';
import {TextButton} from '../../components/controls/TextButton';
import {Screen} from '../../components/layout/Screen';
import {commonMessages} from '../../components/messages';
import {useBottomInset} from '../../helpers/layout';
import {useDoubleTapGuard} from '../../helpers/useDoubleTapGuard';
import {useServices} from '../../services/ServicesContext';
import {selectCameraPermission} from '../../store/device';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {closeTutorial, completeTutorial} from '../../store/thunks/tutorial';
import {AimDemo} from './AimDemo';
import {ChipDemo} from './ChipDemo';
import {messages} from './messages';
import {PageIndicator} from './PageIndicator';
import {ScanDemo} from './ScanDemo';
import {StarDemo} from './StarDemo';
import {TutorialCard} from './TutorialCard';

const CARDS = [
  {
    title: messages.aimTitle,
    description: messages.aimDescription,
    Demo: AimDemo,
  },
  {
    title: messages.scanTitle,
    description: messages.scanDescription,
    Demo: ScanDemo,
  },
  {
    title: messages.chipTitle,
    description: messages.chipDescription,
    Demo: ChipDemo,
  },
  {
    title: messages.starTitle,
    description: messages.starDescription,
    Demo: StarDemo,
  },
];

export const Tutorial: FC = () => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {PagerView} = useServices();
  const permission = useAppSelector(selectCameraPermission);
  const marginBottom = useBottomInset();
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === CARDS.length - 1;
  const guardStyle = useDoubleTapGuard(isLastPage);

  return (
    <Screen>
      <TextButton
        label={formatMessage(messages.skip)}
        style={styles.skipButton}
        onPress={() => dispatch(closeTutorial())}
      />
      <View style={styles.pager}>
        <PagerView pageIndex={pageIndex} onPageChange={setPageIndex}>
          {CARDS.map(({title, description, Demo}, index) => (
            <TutorialCard
              key={title.id}
              title={formatMessage(title)}
              description={formatMessage(description, {permission})}
              Demo={Demo}
              isCurrent={index === pageIndex}
            />
          ))}
        </PagerView>
      </View>
      <View style={[styles.footer, {marginBottom}, guardStyle]}>
        <PageIndicator pageIndex={pageIndex} pageCount={CARDS.length} />
        <Button
          label={formatMessage(
            isLastPage ? commonMessages.done : messages.next,
          )}
          onPress={() =>
            isLastPage
              ? dispatch(completeTutorial())
              : setPageIndex(pageIndex + 1)
          }
        />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  skipButton: {alignSelf: 'flex-end', marginVertical: 4, marginRight: 20},
  pager: {flex: 1},
  footer: {gap: 20, paddingVertical: 8, paddingHorizontal: 20},
});
