import type {SystemAppearance} from '../../../services/Services';

export const systemAppearance: SystemAppearance = {
  setTheme: theme => {
    document.documentElement.style.colorScheme =
      theme === 'system' ? 'light dark' : theme;
  },
};
