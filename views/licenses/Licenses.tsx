import {useState, type FC} from 'react';
import {useIntl} from 'react-intl';
import packageNotices from '../../assets/licenses/notices.json';
import {ModalScreen} from '../../components/layout/ModalScreen';
import {SectionTitle} from '../../components/layout/SectionTitle';
import {CardRow} from '../../components/lists/CardRow';
import {VirtualList} from '../../components/lists/VirtualList';
import dictionaryNotices from '../../dictionary/data/notices.json';
import {LicenseRow} from './LicenseRow';
import {messages} from './messages';

const SECTIONS = [
  {title: messages.dictionary, notices: dictionaryNotices},
  {title: messages.fonts, notices: packageNotices.fonts},
  {title: messages.libraries, notices: packageNotices.libraries},
];

const ROWS = SECTIONS.flatMap(({title, notices}) =>
  notices.map((notice, index) => ({
    title,
    notice,
    isFirst: index === 0,
    isLast: index === notices.length - 1,
  })),
);

export const Licenses: FC = () => {
  const {formatMessage} = useIntl();
  const [expandedNames, setExpandedNames] = useState<string[]>([]);

  const toggleNotice = (name: string) =>
    setExpandedNames(
      expandedNames.includes(name)
        ? expandedNames.filter(other => other !== name)
        : [...expandedNames, name],
    );

  return (
    <ModalScreen name="Licenses" title={formatMessage(messages.title)}>
      <VirtualList
        data={ROWS}
        keyExtractor={row => row.notice.name}
        renderItem={({item: {title, notice, isFirst, isLast}}) => (
          <>
            {isFirst && <SectionTitle title={formatMessage(title)} />}
            <CardRow isFirst={isFirst} isLast={isLast}>
              <LicenseRow
                notice={notice}
                isExpanded={expandedNames.includes(notice.name)}
                onPress={() => toggleNotice(notice.name)}
              />
            </CardRow>
          </>
        )}
      />
    </ModalScreen>
  );
};
