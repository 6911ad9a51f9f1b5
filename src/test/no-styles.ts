/** Takes the place of the stylesheet, which only Metro can compile. Render tests judge content, and not layout. */
export {};
