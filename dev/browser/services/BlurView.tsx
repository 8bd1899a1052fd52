import type {FC} from 'react';
import type {BlurViewProps} from '../../../services/Services';

export const BlurView: FC<BlurViewProps> = () => <div className="blur" />;
