import { useDispatch, useSelector } from 'react-redux';

import type { AppStore } from '../store/createAppStore';
import type { RootState } from '../store/types';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
