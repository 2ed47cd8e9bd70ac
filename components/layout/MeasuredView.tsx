import { useLayoutEffect, useRef, useState, type ReactNode } from "react";
import { View } from "react-native";

export interface Size {
    width: number;
    height: number;
}

interface MeasuredViewProps {
    className?: string;
    children: (size: Size) => ReactNode;
}

/** Renders `children` once its own size is known. That size must not depend on the children. */
export function MeasuredView({ className = "flex-1", children }: MeasuredViewProps) {
    const viewRef = useRef<View>(null);
    const [width, setWidth] = useState(0);
    const [height, setHeight] = useState(0);

    function updateSize(size: Size): void {
        // A hidden screen can report no width. Its children keep their last size and their scroll offset.
        if (size.width === 0) return;
        setWidth(size.width);
        setHeight(size.height);
    }

    // `measure` calls back before the first paint, and `onLayout` only after it.
    useLayoutEffect(() => viewRef.current?.measure((_x, _y, width, height) => updateSize({ width, height })), []);

    return (
        <View ref={viewRef} className={className} onLayout={(event) => updateSize(event.nativeEvent.layout)}>
            {width > 0 && children({ width, height })}
        </View>
    );
}
