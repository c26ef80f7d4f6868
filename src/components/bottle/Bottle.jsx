import {useId} from 'react';
import {View} from 'react-native';
import Svg, {
  Defs,
  Ellipse,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
  Text,
} from 'react-native-svg';
import {FONTS, getLiquidTones} from '../../theme';
import {renderStops} from '../Gradient';
import {
  ASPECT_RATIO,
  BASE_Y,
  BODIES,
  CAPS,
  FINISHES,
  GLOSS_STOPS,
  LABEL_COLOR,
  MONOGRAM_COLOR,
  VIEW_BOX,
} from '../../theme/bottleParts';

// The share of the bottle's inside that is air.
const HEADSPACE = 0.11;

const GLOSS_STOP_ELEMENTS = GLOSS_STOPS.map(stop => (
  <Stop key={stop.offset} {...stop} />
));

function getLabelRect({labelY, hasRoundLabel}, inset) {
  const width = (hasRoundLabel ? 26 : 32) - 2 * inset;
  const height = (hasRoundLabel ? 26 : 22) - 2 * inset;
  return {
    x: 60 - width / 2,
    y: labelY - height / 2,
    width,
    height,
    rx: hasRoundLabel ? width / 2 : 1,
  };
}

/** Every SVG node is a native view, so lists pass `isSimplified` to leave out the fine details. */
export function Bottle({design, height, isSimplified = false}) {
  const id = useId();
  const {monogram = 'T'} = design;
  const body = BODIES[design.body];
  const finish = FINISHES[design.finish];
  const {light, deep, glass} = getLiquidTones(design.color);
  const centerY = (body.top + BASE_Y) / 2;
  const fontSize = monogram.length > 2 ? 7.5 : 10;

  return (
    <View aria-hidden>
      <Svg width={height * ASPECT_RATIO} height={height} viewBox={VIEW_BOX}>
        <Defs>
          <LinearGradient id={`${id}liquid`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={HEADSPACE} stopColor={light} stopOpacity={0} />
            <Stop offset={HEADSPACE + 0.002} stopColor={light} />
            <Stop offset={0.88} stopColor={deep} />
          </LinearGradient>
          <LinearGradient id={`${id}cap`}>{renderStops(finish)}</LinearGradient>
          <LinearGradient id={`${id}gloss`}>
            {GLOSS_STOP_ELEMENTS}
          </LinearGradient>
          {!isSimplified && (
            <RadialGradient id={`${id}shadow`}>
              {renderStops([deep, deep], [0.55, 0])}
            </RadialGradient>
          )}
        </Defs>
        {isSimplified ? (
          <Ellipse
            cx="61"
            cy="149"
            rx="40"
            ry="3.5"
            fill={deep}
            fillOpacity={0.16}
          />
        ) : (
          <Ellipse cx="63" cy="149" rx="54" ry="7" fill={`url(#${id}shadow)`} />
        )}
        <Path
          d={CAPS[design.cap]}
          transform={`translate(0 ${body.top})`}
          fill={`url(#${id}cap)`}
        />
        <Path d={body.path} fill={glass} fillOpacity={0.72} />
        <Path
          d={body.path}
          transform={`translate(60 ${centerY - 2.5}) scale(0.86 0.85) translate(-60 ${-centerY})`}
          fill={`url(#${id}liquid)`}
        />
        {!isSimplified && (
          <Path
            d={`M60 ${body.top}Q60 120 63 137${body.facets ?? ''}`}
            fill="none"
            stroke={LABEL_COLOR}
            strokeOpacity={0.45}
            strokeWidth={0.9}
          />
        )}
        <Path
          d={body.path}
          fill={`url(#${id}gloss)`}
          stroke={deep}
          strokeOpacity={0.45}
          strokeWidth={0.8}
        />
        <Rect {...getLabelRect(body, 0)} fill={LABEL_COLOR} />
        {!isSimplified && (
          <Rect
            {...getLabelRect(body, 2)}
            fill="none"
            stroke={finish[2]}
            strokeWidth={0.6}
          />
        )}
        <Text
          x="60"
          y={body.labelY + fontSize * 0.36}
          textAnchor="middle"
          fontFamily={FONTS.serif}
          fontSize={fontSize}
          fill={MONOGRAM_COLOR}>
          {monogram}
        </Text>
      </Svg>
    </View>
  );
}
