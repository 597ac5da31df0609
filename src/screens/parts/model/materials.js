import { BackSide, Color, FrontSide, ShaderMaterial } from './three';
import { modelColors } from '../../../constants/modelColors';

// The studio is computed in the shader: three's environment maps need floating-point render
// targets, which expo-gl does not offer, and its shadow maps would draw the scene twice.

const SURFACE_VERTEX_SHADER = `
  uniform vec3 cutaways[CUTAWAY_COUNT];
  uniform float opacity;
  uniform float cutawayOpacity;
  varying float surfaceOpacity;
  varying vec3 worldPosition;
  varying vec3 worldNormal;
  void main() {
    worldPosition = (modelMatrix * vec4(position, 1.0)).xyz;
    worldNormal = mat3(modelMatrix) * normal;
    float cover = 1.0;
    for (int index = 0; index < CUTAWAY_COUNT; index++) {
      vec3 offset = (worldPosition - vec3(cutaways[index].xy, 0.0)) * vec3(1.0, 1.0, 0.55);
      cover *= smoothstep(0.7, 1.25, length(offset) / cutaways[index].z);
    }
    surfaceOpacity = mix(cutawayOpacity, opacity, cover);
    gl_Position = projectionMatrix * viewMatrix * vec4(worldPosition, 1.0);
  }`;

const SURFACE_FRAGMENT_SHADER = `
  uniform vec3 color;
  uniform vec3 reflectionColor;
  uniform float gloss;
  uniform float metalness;
  uniform float glow;
  varying float surfaceOpacity;
  varying vec3 worldPosition;
  varying vec3 worldNormal;

  // A dark floor, a bright horizon and two overhead strip lights.
  float getStudioLight(vec3 direction) {
    float sky = smoothstep(-0.03, 0.05, direction.y) * mix(1.0, 0.3, smoothstep(0.0, 0.55, direction.y));
    float strips = smoothstep(0.2, 0.12, abs(abs(direction.z) - 0.45)) * smoothstep(0.3, 0.55, direction.y);
    return 0.04 + 0.2 * smoothstep(-0.2, -0.9, direction.y) + sky + 1.1 * strips;
  }

  void main() {
    vec3 toCamera = normalize(cameraPosition - worldPosition);
    vec3 normal = normalize(worldNormal);
    // The key light follows the camera, so that no side of the vehicle is dark.
    vec3 toLight = normalize((vec4(-0.4, 0.75, 0.55, 0.0) * viewMatrix).xyz);
    float fresnel = pow(1.0 - min(abs(dot(normal, toCamera)), 1.0), 3.0);
    float studio = getStudioLight(reflect(-toCamera, normal));
    float occlusion = mix(0.55, 1.0, smoothstep(0.0, 0.6, worldPosition.y));
    float diffuse = (0.24 + 0.16 * normal.y + 0.66 * max(dot(normal, toLight), 0.0)) * occlusion;
    float highlight = pow(max(dot(normal, normalize(toLight + toCamera)), 0.0), 160.0);
    float reflection = gloss * (studio * mix(0.035, 0.45, fresnel) + 0.16 * highlight);

    vec3 lit = color * mix(diffuse, 0.05 + 0.45 * diffuse + 0.85 * studio, metalness);
    lit += reflectionColor * reflection;
    float alpha = min(1.0, surfaceOpacity + 0.6 * fresnel + 0.7 * reflection);
    gl_FragColor = vec4(mix(lit, color, glow), alpha);
    #include <colorspace_fragment>
  }`;

const PAINT = { color: modelColors.paint, gloss: 1, metalness: 0.6 };

const FINISHES = {
  paint: PAINT,
  clearPaint: { ...PAINT, opacity: 0.84, cutawayOpacity: 0.18 },
  glass: { color: modelColors.glass, gloss: 0.9, opacity: 0.74, cutawayOpacity: 0.55 },
  trim: { color: modelColors.trim, gloss: 0.45 },
  interior: { color: modelColors.interior, glow: 0.7, side: BackSide },
  upholstery: { color: modelColors.upholstery, gloss: 0.12 },
  rubber: { color: modelColors.rubber, gloss: 0.12 },
  alloy: { color: modelColors.alloy, gloss: 0.6, metalness: 0.4 },
  casting: { color: modelColors.casting, gloss: 0.3, metalness: 0.3 },
  headlight: { color: modelColors.headlight, glow: 1 },
  tailLight: { color: modelColors.tailLight, gloss: 1, glow: 0.5 },
  condition: { color: modelColors.alloy, gloss: 0.35, glow: 0.15 },
};

/** `cutaways` lists the `[x, y, radius]` zones, across the vehicle, where the bodywork turns translucent. */
export function createMaterial(finish, cutaways) {
  const { color, side = FrontSide, ...amounts } = FINISHES[finish];
  const { gloss = 0, metalness = 0, glow = 0, opacity = 1, cutawayOpacity = 1 } = amounts;
  return new ShaderMaterial({
    vertexShader: SURFACE_VERTEX_SHADER,
    fragmentShader: SURFACE_FRAGMENT_SHADER,
    defines: { CUTAWAY_COUNT: cutaways.length },
    side,
    transparent: opacity < 1,
    uniforms: {
      color: { value: new Color(color) },
      reflectionColor: { value: new Color(modelColors.reflection) },
      gloss: { value: gloss },
      metalness: { value: metalness },
      glow: { value: glow },
      opacity: { value: opacity },
      cutawayOpacity: { value: cutawayOpacity },
      cutaways: { value: new Float32Array(cutaways.flat()) },
    },
  });
}

const SHADOW_VERTEX_SHADER = `
  varying vec2 groundPosition;
  void main() {
    groundPosition = position.xz;
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
  }`;

const SHADOW_FRAGMENT_SHADER = `
  uniform vec3 color;
  uniform vec2 halfSize;
  uniform float blur;
  uniform float opacity;
  varying vec2 groundPosition;
  void main() {
    float outside = length(max(abs(groundPosition) - halfSize, 0.0));
    float density = 1.0 - smoothstep(0.0, blur, outside);
    gl_FragColor = vec4(color, opacity * density * density);
    #include <colorspace_fragment>
  }`;

/** Shades a rectangle of `halfSize` ([x, z]) on the ground, fading out over `blur` metres. */
export function createShadowMaterial({ halfSize, blur, opacity }) {
  return new ShaderMaterial({
    vertexShader: SHADOW_VERTEX_SHADER,
    fragmentShader: SHADOW_FRAGMENT_SHADER,
    transparent: true,
    depthWrite: false,
    uniforms: {
      color: { value: new Color(modelColors.shadow) },
      halfSize: { value: halfSize },
      blur: { value: blur },
      opacity: { value: opacity },
    },
  });
}
