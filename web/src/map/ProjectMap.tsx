import type { Area, Asset } from '@swardline/core';
import { useQuery } from '@tanstack/react-query';
import 'ol/ol.css';
import { useCallback, useLayoutEffect, useRef, type ReactNode } from 'react';
import { api } from '../data/api';
import { AreaLayer } from './AreaLayer';
import { AssetLayer } from './AssetLayer';
import { GridLayer } from './GridLayer';
import { ImageryLayer } from './ImageryLayer';
import { MapControls } from './MapControls';
import { useMap } from './MapProvider';
import styles from './ProjectMap.module.css';
import { fitPositions } from './viewport';

interface ProjectMapProps {
  assets: readonly Asset[];
  areas: readonly Area[];
  /** The record that is being edited, which its form draws instead. */
  hiddenId?: string;
  extraControls?: ReactNode;
  /** Shown over the top of the map. */
  banner?: ReactNode;
}

export function ProjectMap({ assets, areas, hiddenId, extraControls, banner }: ProjectMapProps) {
  const map = useMap();
  const targetRef = useRef<HTMLDivElement>(null);
  const fittedRevisionRef = useRef<number>(null);
  const { data: config } = useQuery({
    queryKey: ['mapConfig'],
    queryFn: api.getMapConfig,
    staleTime: Infinity,
  });

  const fitProject = useCallback(
    () => fitPositions(map, [...assets, ...areas.flatMap((area) => area.vertices)]),
    [map, assets, areas],
  );

  // Layout effects, so that the map has its size and first view before any panel moves it.
  useLayoutEffect(() => {
    map.setTarget(targetRef.current ?? undefined);
    return () => map.setTarget(undefined);
  }, [map]);

  // The view follows arriving records until anything else moves it.
  useLayoutEffect(() => {
    const view = map.getView();
    if (fittedRevisionRef.current !== null && fittedRevisionRef.current !== view.getRevision())
      return;
    fitProject();
    fittedRevisionRef.current = view.getRevision();
  }, [map, fitProject]);

  return (
    <div className={styles.container}>
      <div
        ref={targetRef}
        role="application"
        aria-label="Project map"
        tabIndex={0}
        className={styles.target}
      />
      <GridLayer />
      {config?.googleMapsApiKey && <ImageryLayer apiKey={config.googleMapsApiKey} />}
      <AreaLayer areas={areas} hiddenId={hiddenId} />
      <AssetLayer assets={assets} hiddenId={hiddenId} />
      {banner && <div className={styles.banner}>{banner}</div>}
      <MapControls onFit={fitProject}>{extraControls}</MapControls>
    </div>
  );
}
