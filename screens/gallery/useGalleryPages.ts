import { getPageIndex } from "@/components/card/CardPager";
import { usePagesWithUnfiled } from "@/hooks/usePagesWithUnfiled";
import { useSession } from "@/hooks/useStores";

/** Returns Gallery's pages and the selected one. */
export function useGalleryPages() {
    const pages = usePagesWithUnfiled();
    const galleryPageId = useSession((session) => session.galleryPageId);
    return { pages, page: pages[getPageIndex(pages, galleryPageId)] };
}
