import { ScaleResultScreen } from '@/features/scales/result/scale-result-screen';
import { withScaleParam } from '@/features/scales/with-scale-param';

export default withScaleParam(ScaleResultScreen);
