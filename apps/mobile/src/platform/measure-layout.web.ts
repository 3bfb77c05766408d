// Stands in for FlashList's own module on the web (see bundle-web.ts and metro.config.js).
// A list under another screen is hidden and measures 0 by 0, and FlashList would then render every row that it has.
import * as own from '@shopify/flash-list/dist/recyclerview/utils/measureLayout.web';

export {
  areDimensionsEqual,
  areDimensionsNotEqual,
  roundOffPixel,
} from '@shopify/flash-list/dist/recyclerview/utils/measureLayout.web';

function keepingLastSize<Rest extends unknown[], Size>(
  measure: (element: Element, ...rest: Rest) => Size,
): (element: Element, ...rest: Rest) => Size {
  const lastSizes = new WeakMap<Element, Size>();
  return (element, ...rest) => {
    const last = element.checkVisibility() ? undefined : lastSizes.get(element);
    const size = last ?? measure(element, ...rest);
    lastSizes.set(element, size);
    return size;
  };
}

export const measureParentSize = keepingLastSize(own.measureParentSize);
export const measureFirstChildLayout = keepingLastSize(own.measureFirstChildLayout);

// A row that is added while the list is hidden has no size yet, and a height of 0 would ask for more.
const unmeasuredRow = { x: 0, y: 0, width: 0, height: 64 };

export const measureItemLayout: typeof own.measureItemLayout = (item, old) =>
  item.checkVisibility()
    ? own.measureItemLayout(item, old)
    : { ...unmeasuredRow, ...(old?.height ? old : {}), x: 0, y: 0 };
