import type { PDFPageProxy } from 'pdfjs-dist';

import { addZoomGestures } from './addZoomGestures';
import { renderPdfPage } from './browserPdf';

const MAX_ZOOM = 16;
const DOUBLE_CLICK_ZOOM = 4;
const DETAIL_RENDER_DELAY_MS = 80;
const OVERVIEW_WIDTH = 1_200;

/**
 * Shows a page in a flex container. An overview canvas stretches with the zoom, and after each
 * gesture a detail canvas covers the visible region at the device's pixel ratio.
 */
export class ZoomablePdfPage {
  private readonly container: HTMLElement;
  private readonly page: PDFPageProxy;
  private readonly onError: () => void;
  private readonly pageElement = document.createElement('div');
  private readonly subscription = new AbortController();
  private readonly resizeObserver = new ResizeObserver(() => this.updateLayout());
  private detailCanvas?: HTMLCanvasElement;
  private detailTimer?: ReturnType<typeof setTimeout>;
  private zoom = 1;

  constructor(container: HTMLElement, page: PDFPageProxy, onError: () => void) {
    const { signal } = this.subscription;
    this.container = container;
    this.page = page;
    // Destroying the document cancels its renders, which is not a failure.
    this.onError = () => {
      if (!signal.aborted) onError();
    };

    this.pageElement.style.cssText =
      'position: relative; flex: none; margin: auto; background: white';
    container.append(this.pageElement);
    this.resizeObserver.observe(container);
    addZoomGestures(
      container,
      {
        onPan: (deltaX, deltaY) => container.scrollBy(-deltaX, -deltaY),
        onZoom: (factor, { clientX, clientY }) =>
          this.setZoom(this.zoom * factor, clientX, clientY),
      },
      signal,
    );
    container.addEventListener(
      'dblclick',
      ({ clientX, clientY }) =>
        this.setZoom(this.zoom > 1 ? 1 : DOUBLE_CLICK_ZOOM, clientX, clientY),
      { signal },
    );
    container.addEventListener('scroll', () => this.scheduleDetailRender(), { signal });
    this.renderOverview().catch(this.onError);
  }

  destroy(): void {
    this.subscription.abort();
    this.resizeObserver.disconnect();
    clearTimeout(this.detailTimer);
    this.pageElement.remove();
  }

  private setZoom(zoom: number, clientX: number, clientY: number): void {
    const before = this.pageElement.getBoundingClientRect();
    this.zoom = Math.min(Math.max(zoom, 1), MAX_ZOOM);
    this.updateLayout();
    const after = this.pageElement.getBoundingClientRect();
    const ratio = after.width / before.width;
    this.container.scrollBy(
      after.left + (clientX - before.left) * ratio - clientX,
      after.top + (clientY - before.top) * ratio - clientY,
    );
  }

  private updateLayout(): void {
    const { width, height } = this.page.getViewport({ scale: 1 });
    const { clientWidth, clientHeight } = this.container;
    const scale = Math.min(clientWidth / width, clientHeight / height) * this.zoom;
    this.pageElement.style.width = `${Math.floor(width * scale)}px`;
    this.pageElement.style.height = `${Math.floor(height * scale)}px`;
    this.scheduleDetailRender();
  }

  private scheduleDetailRender(): void {
    clearTimeout(this.detailTimer);
    this.detailTimer = setTimeout(
      () => void this.renderDetail().catch(this.onError),
      DETAIL_RENDER_DELAY_MS,
    );
  }

  private async renderOverview(): Promise<void> {
    const canvas = await renderPdfPage(this.page, OVERVIEW_WIDTH);
    canvas.style.cssText = 'position: absolute; width: 100%; height: 100%';
    this.pageElement.prepend(canvas);
  }

  private async renderDetail(): Promise<void> {
    const { clientWidth, clientHeight, scrollLeft, scrollTop } = this.container;
    const width = this.pageElement.clientWidth * devicePixelRatio;
    const height = this.pageElement.clientHeight * devicePixelRatio;
    if (width === 0 || height === 0) return;
    const region = new DOMRect(
      scrollLeft * devicePixelRatio,
      scrollTop * devicePixelRatio,
      Math.min(clientWidth * devicePixelRatio, width),
      Math.min(clientHeight * devicePixelRatio, height),
    );

    const canvas = await renderPdfPage(this.page, width, region);
    // Percentages keep the canvas aligned with the page during the next gesture.
    Object.assign(canvas.style, {
      position: 'absolute',
      left: `${(100 * region.x) / width}%`,
      top: `${(100 * region.y) / height}%`,
      width: `${(100 * region.width) / width}%`,
      height: `${(100 * region.height) / height}%`,
    });
    this.detailCanvas?.remove();
    this.detailCanvas = this.pageElement.appendChild(canvas);
  }
}
