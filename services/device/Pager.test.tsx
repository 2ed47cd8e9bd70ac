import { render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import PagerView from "react-native-pager-view";
import { Pager } from "./Pager";

const onPageIndexChange = jest.fn();
const setNativePage = jest.fn();

const getNativePager = () => screen.UNSAFE_getByType(PagerView);
const emitPageSelected = (position) => getNativePager().props.onPageSelected({ nativeEvent: { position } });

function buildPager({ pageIndex = 1, pageCount = 3, isSwipeEnabled = true } = {}) {
    return (
        <Pager pageIndex={pageIndex} onPageIndexChange={onPageIndexChange} isSwipeEnabled={isSwipeEnabled}>
            {Array.from({ length: pageCount }, (_, index) => (
                <View key={index} />
            ))}
        </Pager>
    );
}

function updatePager(props) {
    screen.rerender(buildPager(props));
    jest.runOnlyPendingTimers();
}

beforeEach(() => {
    jest.useFakeTimers();
    render(buildPager());
    getNativePager().instance.setPageWithoutAnimation = setNativePage;
    jest.runOnlyPendingTimers();
    jest.clearAllMocks();
});

describe("Pager", () => {
    it("starts at pageIndex", () => {
        expect(getNativePager().props.initialPage).toBe(1);
    });

    it("reports a swipe", () => {
        emitPageSelected(2);

        expect(onPageIndexChange.mock.calls).toEqual([[2]]);
    });

    it("does not interrupt the swipe that changed pageIndex", () => {
        emitPageSelected(2);

        updatePager({ pageIndex: 2 });

        expect(setNativePage).not.toHaveBeenCalled();
    });

    it("selects a changed pageIndex natively", () => {
        updatePager({ pageIndex: 2 });

        expect(setNativePage.mock.calls).toEqual([[2]]);
    });

    it("does not report the native event that follows a changed pageIndex", () => {
        updatePager({ pageIndex: 2 });

        emitPageSelected(2);

        expect(onPageIndexChange).not.toHaveBeenCalled();
    });

    it("reselects pageIndex when the page count changes", () => {
        updatePager({ pageCount: 4 });

        expect(setNativePage.mock.calls).toEqual([[1]]);
    });

    it("does not select an added page in the frame that mounts it", () => {
        screen.rerender(buildPager({ pageIndex: 3, pageCount: 4 }));

        expect(setNativePage).not.toHaveBeenCalled();
    });

    it("does not report the selection of a native pager that is being rebuilt", () => {
        screen.rerender(buildPager({ pageCount: 2 }));

        emitPageSelected(0);

        expect(onPageIndexChange).not.toHaveBeenCalled();
    });

    it("disables swiping", () => {
        updatePager({ isSwipeEnabled: false });

        expect(getNativePager().props.scrollEnabled).toBe(false);
    });
});
